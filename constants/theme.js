export const FONT_FAMILIES = {
  regular: 'Figtree_400Regular',
  semiBold: 'Figtree_600SemiBold',
  extraBold: 'Figtree_800ExtraBold',
};

export const RADII = { control: 14, button: 16, listCard: 16, card: 20, header: 28, pill: 999 };
export const PAGE_PADDING = 16;
export const CARD_GAP = 12;
export const MIN_TARGET_SIZE = 44;

// Headers, verdict banners and the camera are dark in both themes.
const SHARED_COLORS = {
  onDark: '#FFFFFF',
  onDarkMuted: '#CFE3E3',
  onDarkOverlay: 'rgba(255, 255, 255, 0.16)',
  accent: '#7FDAD5',
  flag: '#F9A62B',
  lightControl: '#FFFFFF',
  onLightControl: '#0B4A50',
  camera: '#101B1C',
  cameraPanel: '#0A2C30',
  cameraControl: '#2A474B',
  cameraScrim: 'rgba(6, 16, 18, 0.62)',
  scrim: 'rgba(6, 20, 26, 0.6)',
  badge: '#C53030',
};

const VERDICT_GRADIENTS = {
  red: ['#C53030', '#8F2323'],
  green: ['#2C8632', '#1B5520'],
  grey: ['#64748B', '#4A5568'],
};

export const BRAND_GRADIENT = ['#1D7C7A', '#0B4A50'];

export const LIGHT_THEME = {
  isDark: false,
  colors: {
    ...SHARED_COLORS,
    header: '#0B4A50',
    headerControl: '#2A6066',
    page: '#F5F8FA',
    warmPage: '#FEFDF6',
    card: '#FFFFFF',
    cardBorder: '#E4EAEE',
    input: '#FBFCFD',
    inputBorder: '#7F8C99',
    heading: '#0F2A3A',
    body: '#2D3748',
    secondary: '#5A6779',
    action: '#1D7C7A',
    link: '#17706E',
    highlight: '#FFE7A3',
    skeleton: '#E4EAEE',
    chartBar: '#B5DEDB',
  },
  tints: {
    red: { text: '#A82323', fill: '#FDE7E7' },
    green: { text: '#1F5E24', fill: '#E3F4E4' },
    amber: { text: '#7B4A0B', fill: '#FFF1D6' },
    blue: { text: '#255F9E', fill: '#E6F0FB' },
    teal: { text: '#0B4A50', fill: '#E2F2F1' },
    grey: { text: '#4A5568', fill: '#EAEFF4' },
  },
  gradients: { ...VERDICT_GRADIENTS, primary: BRAND_GRADIENT },
  shadow: '0 6px 18px rgba(15, 42, 58, 0.18)',
};

export const DARK_THEME = {
  isDark: true,
  colors: {
    ...SHARED_COLORS,
    header: '#0B3D42',
    headerControl: '#26555A',
    page: '#0C171B',
    warmPage: '#0F1A1B',
    card: '#16252A',
    cardBorder: '#26393F',
    input: '#101D21',
    inputBorder: '#71858D',
    heading: '#F0F6F7',
    body: '#D6E0E3',
    secondary: '#A0B1B8',
    action: '#1D7C7A',
    link: '#7FDAD5',
    highlight: '#63500F',
    skeleton: '#26393F',
    chartBar: '#2C5C5E',
  },
  tints: {
    red: { text: '#FFB0AB', fill: '#451D1F' },
    green: { text: '#A3E2A8', fill: '#173A1F' },
    amber: { text: '#F8CF85', fill: '#3D2F12' },
    blue: { text: '#A9CEF7', fill: '#17304C' },
    teal: { text: '#9BE4E0', fill: '#163B3E' },
    grey: { text: '#C6D1D8', fill: '#27363D' },
  },
  gradients: { ...VERDICT_GRADIENTS, primary: ['#1F807E', '#136166'] },
  shadow: '0 6px 18px rgba(0, 0, 0, 0.5)',
};
