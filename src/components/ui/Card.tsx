import {View, type ViewProps} from 'react-native';
import {RADII} from '../../theme/metrics';
import {createThemedStyles} from '../../theme/ThemeContext';
import {Touchable, type TouchableProps} from './Touchable';

export function Card({style, ...viewProps}: ViewProps) {
  return <View style={[useStyles().card, style]} {...viewProps} />;
}

export function TouchableCard({style, ...touchableProps}: TouchableProps) {
  return <Touchable style={[useStyles().card, style]} {...touchableProps} />;
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles(theme => ({
  card: {
    padding: 16,
    backgroundColor: theme.card,
    borderWidth: 1,
    borderColor: theme.cardBorder,
    borderRadius: RADII.card,
  },
  divider: {height: 1, backgroundColor: theme.cardBorder},
}));
