import { useTranslation } from 'react-i18next';
import Svg, { G, Path } from 'react-native-svg';
import { glassTheme } from '../constants/theme';
import { Row } from './layout';
import { Text } from './Text';

const { accent, text } = glassTheme.colors;

/** The app's icon, a heading arrow under an arch bridge, beside its name. */
export function BrandMark() {
  const { t } = useTranslation();
  return (
    <Row>
      <Svg aria-hidden width={40} height={40} viewBox="0 0 96 96">
        <G fill="none" stroke={accent} strokeLinecap="round" strokeLinejoin="round">
          <Path d="M8 20H88M14 80V60a34 34 0 0 1 68 0V80" strokeWidth={7} />
          <Path d="M19 20V41M77 20V41M33 20V29M63 20V29" strokeWidth={4} />
          <Path d="M48 44 63 80 48 72 33 80Z" fill={text} stroke={text} strokeWidth={3} />
        </G>
      </Svg>
      <Text variant="title">{t('appName')}</Text>
    </Row>
  );
}
