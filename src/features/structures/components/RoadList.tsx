import type { StructureKind } from '@spanwise/core';
import { useTranslation } from 'react-i18next';
import { ListRow, OptionRow, RowCard } from '../../../shared/components';
import { STRUCTURE_ICONS } from '../../../shared/constants/icons';
import type { PreviewRoad } from '../utils/roadSource';

interface RoadListProps {
  roads: readonly PreviewRoad[];
  kind: StructureKind;
  /** Without it, the list is read-only and has only the bound roads. */
  onSelect?: (road: PreviewRoad) => void;
}

/** The two carriageways of a divided road, or two pieces of one road, are listed once. */
function getDistinctRoads(roads: readonly PreviewRoad[]): PreviewRoad[] {
  const keys = roads.map(({ name, level, isBound }) => `${name} ${level} ${isBound}`);
  return roads.filter((_, index) => keys.indexOf(keys[index]) === index);
}

export function RoadList({ roads, kind, onSelect }: RoadListProps) {
  const { t } = useTranslation('structures', { keyPrefix: 'road' });
  const listedRoads = getDistinctRoads(roads).filter(road => road.isBound || onSelect);

  function renderRoad(road: PreviewRoad, index: number) {
    const level = kind === 'tunnel' && road.level === 'on' ? 'through' : road.level;
    const row = {
      icon: road.level === 'under' ? STRUCTURE_ICONS.overpass : 'road-variant',
      tone: road.isBound ? 'caution' : 'secondary',
      title: road.name ?? t('unnamed'),
      subtitle: road.isBound ? t('bound', { level: t(`levels.${level}`) }) : t('notBound'),
    } as const;
    return onSelect ? (
      <OptionRow key={index} isSelected={road.isBound} onPress={() => onSelect(road)} {...row} />
    ) : (
      <ListRow key={index} {...row} />
    );
  }

  return listedRoads.length > 0 ? <RowCard>{listedRoads.map(renderRoad)}</RowCard> : null;
}
