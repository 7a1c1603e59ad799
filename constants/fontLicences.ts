export const FONT_LICENCES = [
  {
    name: 'SIL Open Font License 1.1',
    url: 'https://openfontlicense.org/open-font-license-official-text/',
    fonts: [
      {
        name: 'Bebas Neue',
        copyright: '© 2010 Dharma Type, © 2019 The Bebas Neue Project Authors',
      },
      { name: 'Caveat', copyright: '© 2014 The Caveat Project Authors' },
      { name: 'Pacifico', copyright: '© 2018 The Pacifico Project Authors' },
      { name: 'Roboto Condensed', copyright: '© 2011 The Roboto Project Authors' },
      { name: 'VT323', copyright: '© 2011 The VT323 Project Authors' },
    ],
  },
  {
    name: 'Apache License 2.0',
    url: 'https://www.apache.org/licenses/LICENSE-2.0',
    fonts: [
      { name: 'Material Symbols', copyright: '© Google LLC' },
      { name: 'Permanent Marker', copyright: '© 2010 Font Diner, Inc.' },
      { name: 'Special Elite', copyright: '© 2010 Brian J. Bonislawsky DBA Astigmatic (AOETI)' },
    ],
  },
];
