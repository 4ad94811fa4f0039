import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { glassTheme } from '../constants/theme';

/** The status bar has light content, which the day map would hide. */
export function StatusBarBackdrop() {
  const insets = useSafeAreaInsets();
  return <Backdrop style={{ height: insets.top }} />;
}

const Backdrop = styled.View`
  position: absolute;
  top: 0px;
  right: 0px;
  left: 0px;
  background-color: ${glassTheme.colors.page};
`;
