import { cleanup } from '@testing-library/react-native/pure';
import { setUpTests } from 'react-native-reanimated';

setUpTests();

// The automatic cleanup first yields to the event loop, where a FlatList timer fires outside `act`.
afterEach(cleanup);
