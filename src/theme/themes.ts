export interface Theme {
  isDark: boolean;
  backgroundGradient: string[];
  sheetGradient: string[];
  text: string;
  secondaryText: string;
  card: string;
  cardBorder: string;
  /** The border of chips and fields, and the unfilled part of a slider. */
  outline: string;
  primary: string;
  onPrimary: string;
  /** The mini player and toasts. */
  floating: string;
  slots: string[];
  warning: string;
  destructive: string;
  /** Colours for icons. */
  tints: Record<TintName, string>;
}

export type TintName =
  'blue' | 'mint' | 'amber' | 'rose' | 'coral' | 'lilac' | 'lime' | 'cream';

export const NIGHT_THEME: Theme = {
  isDark: true,
  backgroundGradient: ['#152343', '#113D56', '#04495A'],
  sheetGradient: ['#1E2746', '#113D56', '#045466'],
  text: '#FFFFFF',
  secondaryText: '#C3D3DF',
  card: 'rgba(255, 255, 255, 0.08)',
  cardBorder: 'rgba(255, 255, 255, 0.1)',
  outline: 'rgba(255, 255, 255, 0.3)',
  primary: '#FFFFFF',
  onPrimary: '#123C54',
  floating: '#0C2238',
  slots: ['#8FD3FF', '#B9F0DC', '#FFC28A'],
  warning: '#FFD66B',
  destructive: '#FFA9A3',
  tints: {
    blue: '#8FD3FF',
    mint: '#B9F0DC',
    amber: '#FFC28A',
    rose: '#FFB3CF',
    coral: '#FFA9A3',
    lilac: '#CDBDFF',
    lime: '#D4EFA0',
    cream: '#FDF3DC',
  },
};

export const DAY_THEME: Theme = {
  isDark: false,
  backgroundGradient: ['#EAF2FA', '#E2F0F2', '#D5ECE8'],
  sheetGradient: ['#FFFFFF', '#EAF4F5'],
  text: '#12304A',
  secondaryText: '#46617A',
  card: 'rgba(255, 255, 255, 0.75)',
  cardBorder: 'rgba(18, 48, 74, 0.1)',
  outline: 'rgba(18, 48, 74, 0.28)',
  primary: '#123C54',
  onPrimary: '#FFFFFF',
  floating: '#FFFFFF',
  slots: ['#1C6FA8', '#17795E', '#B35A14'],
  warning: '#8A5A00',
  destructive: '#B3261E',
  tints: {
    blue: '#1C6FA8',
    mint: '#17795E',
    amber: '#B35A14',
    rose: '#B23A6B',
    coral: '#B8403A',
    lilac: '#6547B8',
    lime: '#52771A',
    cream: '#7D6523',
  },
};
