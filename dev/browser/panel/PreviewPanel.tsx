import type { PropsWithChildren } from 'react';
import type { PreviewInfo } from '../../previewInfo';
import type { PreviewDevice } from '../standIns/previewDevice';
import { DeviceSection } from './DeviceSection';
import { SignInSection } from './SignInSection';

interface PreviewPanelProps extends PropsWithChildren {
  info: PreviewInfo;
  device: PreviewDevice;
}

export function PreviewPanel({ info, device, children }: PreviewPanelProps) {
  return (
    <>
      <h1>Spanwise preview</h1>
      <p>{info.roadsDescription}</p>
      <p>Destinations to try: {info.suggestedDestinations.join(', ')}.</p>
      <SignInSection logins={info.logins} />
      {children}
      <DeviceSection device={device} />
    </>
  );
}
