import {useEffect} from 'react';
import {StatusBar} from 'react-native';
import {useServices} from '../../hooks/useServices';

/** Hides the status bar and the navigation bar for as long as it is mounted. */
export function HiddenSystemBars() {
  const {display} = useServices();
  useEffect(() => {
    display.setNavigationBarHidden(true);
    return () => display.setNavigationBarHidden(false);
  }, [display]);
  return <StatusBar hidden barStyle="light-content" />;
}
