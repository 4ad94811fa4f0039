import type { VehicleType } from '@spanwise/core';
import { G, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

/** Paths in the coordinates of `RigDrawing`. Every vehicle faces left. */
interface BodyPaths {
  load: string;
  chassis: string;
  windows: string;
  details: string;
}

const TRUCK_CAB = 'M20 88V58L27 33Q28 30 32 30H62Q66 30 66 34V78';
const TRUCK_WINDOW = 'M27 56L32 37H54V56Z';

const BODY_PATHS: Record<VehicleType | 'combination', BodyPaths> = {
  crane: {
    load: 'M16 24H70V21L262 26L272 46H252L70 39V36H16Z',
    chassis: 'M26 88V64L33 48Q34 46 37 46H72Q76 46 76 50V64H168V52L174 45H278V40H298V64H302V88Z',
    windows: 'M33 64L38 52H66V64Z M174 60V54L178 50H198V60Z',
    details: 'M70 24V36 M40 24V36 M17 36V52 M17 52a4 4 0 1 1 -4 4 M84 30L244 35',
  },
  truck: {
    load: 'M72 18H302V78H72Z',
    chassis: `${TRUCK_CAB}H302V88Z`,
    windows: TRUCK_WINDOW,
    details: 'M118 26V70 M164 26V70 M210 26V70 M256 26V70',
  },
  combination: {
    load: 'M72 22H164V78H72Z M176 22H302V78H176Z',
    chassis: `${TRUCK_CAB}H164V88Z M176 78H302V88H176Z`,
    windows: TRUCK_WINDOW,
    details: 'M164 84H176 M103 30V70 M133 30V70 M208 30V70 M239 30V70 M270 30V70',
  },
  oversize: {
    load: 'M140 16H274Q298 16 298 43T274 70H266V78H248V70H166V78H148V70H140Q116 70 116 43T140 16Z',
    chassis: `${TRUCK_CAB}H74V66H104L116 78H302V88Z`,
    windows: TRUCK_WINDOW,
    details: 'M157 16V70 M257 16V70 M42 30V25H50V30',
  },
};

export function RigBody({ shape }: { shape: keyof typeof BODY_PATHS }) {
  const { colors } = useTheme();
  const paths = BODY_PATHS[shape];
  return (
    <G stroke={colors.accent} strokeWidth={1.5} strokeLinejoin="round" strokeLinecap="round">
      <Path d={paths.load} fill={colors.raised} />
      <Path d={paths.chassis} fill={colors.accentFill} />
      <Path d={paths.windows} fill={colors.page} />
      <Path d={paths.details} fill="none" strokeOpacity={0.6} />
    </G>
  );
}
