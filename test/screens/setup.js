const { cleanup } = require('@testing-library/react-native/pure');

require('react-native-reanimated').setUpTests();

// The automatic cleanup first yields to the event loop, where a FlatList timer fires outside `act`.
afterEach(cleanup);
