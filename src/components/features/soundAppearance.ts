import type {LucideIcon} from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import Baby from 'lucide-react-native/icons/baby';
import Bell from 'lucide-react-native/icons/bell';
import Bird from 'lucide-react-native/icons/bird';
import CarFront from 'lucide-react-native/icons/car-front';
import Cat from 'lucide-react-native/icons/cat';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import ChartNoAxesColumnDecreasing from 'lucide-react-native/icons/chart-no-axes-column-decreasing';
import ChartNoAxesColumnIncreasing from 'lucide-react-native/icons/chart-no-axes-column-increasing';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CloudDrizzle from 'lucide-react-native/icons/cloud-drizzle';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudRainWind from 'lucide-react-native/icons/cloud-rain-wind';
import Disc3 from 'lucide-react-native/icons/disc-3';
import Droplets from 'lucide-react-native/icons/droplets';
import Fan from 'lucide-react-native/icons/fan';
import Feather from 'lucide-react-native/icons/feather';
import Flame from 'lucide-react-native/icons/flame';
import Flower from 'lucide-react-native/icons/flower';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Headphones from 'lucide-react-native/icons/headphones';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Mountain from 'lucide-react-native/icons/mountain';
import Music from 'lucide-react-native/icons/music';
import Music2 from 'lucide-react-native/icons/music-2';
import Plane from 'lucide-react-native/icons/plane';
import Radio from 'lucide-react-native/icons/radio';
import Sparkles from 'lucide-react-native/icons/sparkles';
import SunDim from 'lucide-react-native/icons/sun-dim';
import TrainFront from 'lucide-react-native/icons/train-front';
import Trees from 'lucide-react-native/icons/trees';
import Waves from 'lucide-react-native/icons/waves';
import Wind from 'lucide-react-native/icons/wind';
import type {TintName} from '../../theme/themes';

/** One entry for each sound in the catalogue. */
export const SOUND_APPEARANCES: Record<
  string,
  {icon: LucideIcon; tint: TintName}
> = {
  gentle_rain: {icon: CloudDrizzle, tint: 'blue'},
  heavy_rain: {icon: CloudRainWind, tint: 'blue'},
  thunderstorm: {icon: CloudLightning, tint: 'lilac'},
  ocean_waves: {icon: Waves, tint: 'blue'},
  waterfall: {icon: Droplets, tint: 'mint'},
  forest_stream: {icon: Trees, tint: 'lime'},
  night_wind: {icon: Wind, tint: 'mint'},
  crackling_fire: {icon: Flame, tint: 'amber'},
  summer_night: {icon: MoonStar, tint: 'lime'},
  morning_birds: {icon: Bird, tint: 'cream'},
  womb: {icon: Baby, tint: 'coral'},
  heartbeat: {icon: HeartPulse, tint: 'rose'},
  shushing: {icon: Feather, tint: 'lilac'},
  pure_tone_432: {icon: AudioWaveform, tint: 'mint'},
  pure_tone_528: {icon: SunDim, tint: 'amber'},
  music_box: {icon: Music, tint: 'cream'},
  pink_noise: {icon: Activity, tint: 'rose'},
  brown_noise: {icon: Mountain, tint: 'amber'},
  masking_4khz: {icon: ChartNoAxesColumnDecreasing, tint: 'mint'},
  masking_6khz: {icon: ChartNoAxesColumn, tint: 'blue'},
  masking_8khz: {icon: ChartNoAxesColumnIncreasing, tint: 'lilac'},
  white_noise: {icon: AudioLines, tint: 'cream'},
  desk_fan: {icon: Fan, tint: 'mint'},
  steady_drone: {icon: Radio, tint: 'amber'},
  binaural_tone: {icon: Headphones, tint: 'lilac'},
  singing_bowl: {icon: CircleDot, tint: 'amber'},
  deep_singing_bowl: {icon: Disc3, tint: 'coral'},
  om_mantra: {icon: Flower, tint: 'lilac'},
  so_hum_mantra: {icon: Flower2, tint: 'rose'},
  wind_chimes: {icon: Bell, tint: 'mint'},
  airplane_cabin: {icon: Plane, tint: 'blue'},
  night_train: {icon: TrainFront, tint: 'lilac'},
  car_ride: {icon: CarFront, tint: 'amber'},
  cat_purr: {icon: Cat, tint: 'amber'},
  fireworks_masking: {icon: Sparkles, tint: 'rose'},
  slow_harp: {icon: Music2, tint: 'mint'},
};
