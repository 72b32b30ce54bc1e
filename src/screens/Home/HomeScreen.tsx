import {useTranslation} from 'react-i18next';
import {StorageNotice} from '../../components/features/StorageNotice';
import {HeroScreen} from '../../components/layout/HeroScreen';
import {AppText} from '../../components/ui/AppText';
import {useTheme} from '../../theme/ThemeContext';
import {CategoryTiles} from './CategoryTiles';
import {HomeHero} from './HomeHero';
import {MonitorBanner} from './MonitorBanner';
import {SavedMixes} from './SavedMixes';
import {useStyles} from './styles';
import {ToolTiles} from './ToolTiles';

function SectionTitle({children}: {children: string}) {
  return (
    <AppText role="heading" variant="section" style={useStyles().sectionTitle}>
      {children}
    </AppText>
  );
}

export function HomeScreen() {
  const {t} = useTranslation();
  return (
    <HeroScreen hero={<HomeHero />} heroTheme={useTheme()}>
      <StorageNotice />
      <MonitorBanner />
      <SectionTitle>{t('home.yourMixes')}</SectionTitle>
      <SavedMixes />
      <SectionTitle>{t('home.sounds')}</SectionTitle>
      <CategoryTiles />
      <SectionTitle>{t('home.tools')}</SectionTitle>
      <ToolTiles />
    </HeroScreen>
  );
}
