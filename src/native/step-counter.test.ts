import { stepCounter } from './step-counter';

jest.mock('./specs/NativeStepCounter', () => ({
  queryHistory: async () => [7],
  readCounter: async () => undefined,
}));

it("passes on the system's history", async () => {
  expect(await stepCounter.queryHistory([0, 1])).toEqual([7]);
});

it('reports a missing counter as null', async () => {
  expect(await stepCounter.readCounter()).toBeNull();
});
