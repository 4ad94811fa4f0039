import { MAX_TRACE_POINTS, type LatLon } from '@spanwise/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../shared/components';
import { toLatLon } from '../../plan/utils/stops';
import { insertPoint } from '../utils/insertPoint';

/** The points that a corridor must pass, in order, with an undo history. */
export function useCorridorPoints(initialPoints: LatLon[] = []) {
  const { t } = useTranslation('corridors');
  const showToast = useToast();
  const [history, setHistory] = useState([initialPoints]);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const points = history[history.length - 1];

  function replaceHistory(nextHistory: LatLon[][]): void {
    setSelectedIndex(null);
    setHistory(nextHistory);
  }

  /** Moves the selected point to `position`, or adds a point there when none is selected. */
  function setPoint(position: LatLon): void {
    const point = toLatLon(position);
    if (selectedIndex !== null) {
      replaceHistory([
        ...history,
        points.map((current, index) => (index === selectedIndex ? point : current)),
      ]);
    } else if (points.length < MAX_TRACE_POINTS) {
      replaceHistory([...history, insertPoint(points, point)]);
    } else {
      showToast(t('editor.tooManyPoints', { count: MAX_TRACE_POINTS }), 'caution');
    }
  }

  return {
    points,
    selectedIndex,
    hasChanges: history.length > 1,
    setPoint,
    selectPoint: setSelectedIndex,
    removeSelectedPoint: () =>
      replaceHistory([...history, points.filter((_, index) => index !== selectedIndex)]),
    undoChange: () => replaceHistory(history.slice(0, -1)),
  };
}

export type CorridorPoints = ReturnType<typeof useCorridorPoints>;
