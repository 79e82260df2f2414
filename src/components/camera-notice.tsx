import { Notice } from './notice';

export function CameraNotice({ onOpenSettings }: { onOpenSettings: () => void }) {
  return (
    <Notice
      message="Camera access is off. Choose a photo from your gallery, or allow the camera in Settings."
      action={{ label: 'Open settings', onPress: onOpenSettings }}
    />
  );
}
