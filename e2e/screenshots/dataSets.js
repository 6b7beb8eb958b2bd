const limits = require('../../mobile/api/limits.json');

/** Repeats or cuts `text` to exactly `length` characters. */
function fillToLength(text, length) {
  return text.padEnd(length, text.toLowerCase()).slice(0, length).replace(/ $/, 'x');
}

function buildLongestMember(displayName, apartment) {
  return [
    fillToLength(displayName, limits.MAX_DISPLAY_NAME_LENGTH),
    fillToLength(apartment, limits.MAX_APARTMENT_LENGTH),
  ];
}

function buildLongestLabel(label) {
  return fillToLength(label, limits.MAX_SPACE_LABEL_LENGTH);
}

/** The text that users enter. `longest` is at every length limit, partly without a space. */
const DATA_SETS = {
  ordinary: {
    buildingName: 'Lipa 12',
    streetLabel: 'Lipova ulica 12',
    emailDomain: 'example.com',
    note: 'Level −1, second bay left of the lift.',
    ownNote: 'Behind the bicycle room.',
    members: {
      admin: ['Maja Kovač', '9'],
      owner: ['Ana Novak', '12'],
      holder: ['Ben', '4'],
      requester: ['Lena Fischer', '31'],
      commuter: ['Tomas Berg', '7'],
    },
    labels: {
      free: 'P-3',
      partlyFree: 'G-14',
      freeLater: 'P-21',
      upcoming: 'P-8',
      ownShared: 'G-2',
      ownIdle: 'P-5',
    },
  },
  longest: {
    buildingName: fillToLength(
      'Wohnungseigentümergemeinschaft Am Alten Güterbahnhof West 120',
      limits.MAX_BUILDING_NAME_LENGTH,
    ),
    streetLabel: fillToLength('Donaudampfschifffahrtsstraße', limits.MAX_STREET_LABEL_LENGTH),
    emailDomain: 'wohnungseigentuemergemeinschaftamaltengueterbahnhof.example.com',
    note: fillToLength(
      'Level −2, through the second gate, then left behind the wide pillar. Fold in your mirrors, and leave the wall box unused.',
      limits.MAX_SPACE_NOTE_LENGTH,
    ),
    ownNote: fillToLength('Tiefgaragenzufahrt', limits.MAX_SPACE_NOTE_LENGTH),
    members: {
      admin: buildLongestMember('Maximiliane Wilhelmina von Hohenzollernau', 'Maisonette'),
      owner: buildLongestMember('Wolfeschlegelsteinhausenbergerdorff', 'WW-1204-MM'),
      holder: buildLongestMember('Venkatanarasimharajuvaripeta', 'Penthouse2'),
      requester: buildLongestMember('María de los Ángeles Fernández-Gutiérrez', 'Block C 31'),
      commuter: buildLongestMember('Christopher Featherstonehaugh-Cholmondeley', 'Souterrain'),
    },
    labels: {
      free: buildLongestLabel('Tiefgaragenstellplatz'),
      partlyFree: 'WWW88',
      freeLater: buildLongestLabel('Doppelparkerunterebene'),
      upcoming: buildLongestLabel('Courtyard bay by the west gate'),
      ownShared: buildLongestLabel('Aussenstellplatznordwest'),
      ownIdle: buildLongestLabel('Underground garage row 12 left'),
    },
  },
};

module.exports = { DATA_SETS };
