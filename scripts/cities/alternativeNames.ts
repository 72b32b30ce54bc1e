/**
 * The source has one name for each city: English, local or current. Each of
 * these becomes a row of its own, so that a card shows the name that was typed.
 */
export const ALTERNATIVE_CITY_NAMES: Record<string, Record<string, string>> = {
  AT: {Vienna: 'Wien'},
  BE: {
    Antwerpen: 'Antwerp',
    Brugge: 'Bruges',
    Brussels: 'Bruxelles',
    Gent: 'Ghent',
  },
  CH: {Genève: 'Geneva', Luzern: 'Lucerne'},
  CZ: {Prague: 'Praha'},
  DE: {
    Hannover: 'Hanover',
    Köln: 'Cologne',
    Munich: 'München',
    Nürnberg: 'Nuremberg',
  },
  DK: {Århus: 'Aarhus', Copenhagen: 'København'},
  ES: {Sevilla: 'Seville'},
  GR: {Athens: 'Athina'},
  IN: {
    Bengaluru: 'Bangalore',
    Chennai: 'Madras',
    Kolkata: 'Calcutta',
    Mumbai: 'Bombay',
  },
  IT: {
    Florence: 'Firenze',
    Genoa: 'Genova',
    Milan: 'Milano',
    Naples: 'Napoli',
    Rome: 'Roma',
    Turin: 'Torino',
    Venice: 'Venezia',
  },
  MA: {Marrakesh: 'Marrakech'},
  MN: {'Ulan Bator': 'Ulaanbaatar', Зуунмод: 'Zuunmod'},
  MX: {'Mexico City': 'Ciudad de México'},
  NL: {'The Hague': 'Den Haag'},
  PL: {Warsaw: 'Warszawa'},
  PT: {Lisbon: 'Lisboa'},
  RO: {Bucharest: 'București'},
  RS: {Belgrade: 'Beograd'},
  RU: {Moscow: 'Moskva'},
  SE: {Göteborg: 'Gothenburg'},
  UA: {Kyiv: 'Kiev', Odessa: 'Odesa', Бережани: 'Berezhany'},
  US: {'New York City': 'New York', 'Washington, D.C.': 'Washington'},
  VN: {'Ho Chi Minh City': 'Saigon'},
};

/** Search words for a country, besides its English name and its ISO code. */
export const ALTERNATIVE_COUNTRY_NAMES: Record<string, string> = {
  AE: 'UAE',
  BR: 'Brasil',
  CI: 'Ivory Coast',
  CZ: 'Czech Republic',
  DE: 'Deutschland',
  ES: 'España',
  GB: 'UK Great Britain',
  IT: 'Italia',
  NL: 'Holland',
  TR: 'Turkey',
  US: 'USA of America',
};
