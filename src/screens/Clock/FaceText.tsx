import type {ComponentProps} from 'react';
import {AppText} from '../../components/ui/AppText';
import {useAppSelector} from '../../hooks/useStore';

/** Text in the chosen colour, where the surrounding theme has a dimmed one. */
export function FaceText(props: ComponentProps<typeof AppText>) {
  const colorHex = useAppSelector(state => state.clock.colorHex);
  return <AppText color={colorHex} isCentered {...props} />;
}
