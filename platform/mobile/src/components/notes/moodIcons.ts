import type { Mood } from '@withal/common';
import type { LucideIcon } from 'lucide-react-native';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import FaceGrinning from 'lucide-react-native/icons/face-grinning';
import FaceNeutral from 'lucide-react-native/icons/face-neutral';
import FaceSlightlyFrowning from 'lucide-react-native/icons/face-slightly-frowning';
import FaceSlightlySmiling from 'lucide-react-native/icons/face-slightly-smiling';

export const MOOD_ICONS: Record<Mood, LucideIcon> = {
  1: CloudRain,
  2: FaceSlightlyFrowning,
  3: FaceNeutral,
  4: FaceSlightlySmiling,
  5: FaceGrinning,
};
