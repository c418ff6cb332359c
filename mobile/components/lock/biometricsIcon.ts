import type { IconName } from '@/components/ui';
import type { BiometricsName } from '@/services/biometrics';

export function biometricsIcon(name: BiometricsName): IconName {
  return name === 'Face ID' ? 'scan-outline' : 'finger-print-outline';
}
