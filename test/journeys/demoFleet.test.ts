import { DEMO_MANAGER_EMAIL, expect, test } from './support/journeyTest';

test.for([
  { reference: 'OW-1042', expectedBridge: 'Mill Bridge' },
  { reference: 'HP-2210', expectedBridge: 'Town Bridge' },
  { reference: 'OD-3318', expectedBridge: 'Kestrel Viaduct' },
])(
  'the demo permit $reference reaches Southgate over $expectedBridge',
  async ({ reference, expectedBridge }, { backend }) => {
    const client = await backend.signInClient(DEMO_MANAGER_EMAIL);
    const permits = await client.get('/permits');
    const {
      id: permitId,
      vehicleId,
      networks,
    } = permits.find(permit => permit.reference === reference);
    const [destination] = await client.get('/search?region=NZ&q=Southgate%20Substation');

    const { routes } = await client.post('/routes/calculate', {
      vehicleId,
      permitId,
      networks,
      origin: backend.area.startPosition,
      destination,
    });

    expect(routes[0].structures.map(structure => structure.name)).toContain(expectedBridge);
  },
);
