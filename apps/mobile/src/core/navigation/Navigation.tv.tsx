import { TvScreen } from '@/components/screens/TvScreen';
import { useCloudRounds } from '@/hooks/useCloud';

/** The root of the TV build, which takes a `.tv` file in place of its namesake. */
export function Navigation() {
  useCloudRounds();
  return <TvScreen />;
}
