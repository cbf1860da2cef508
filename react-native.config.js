module.exports = {
  dependencies: {
    // On iOS this library sees no receipt printer, and it crashes at start without MFi settings.
    'react-native-bluetooth-classic': {platforms: {ios: null}},
  },
};
