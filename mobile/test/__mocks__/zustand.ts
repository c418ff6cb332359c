const zustand = jest.requireActual('zustand');

/** The real library, with a list of its stores, so that a killed app can lose its memory. */
const stores = new Set();

function createListed(initializer) {
  const store = zustand.create(initializer);
  stores.add(store);
  return store;
}

module.exports = {
  ...zustand,
  stores,
  create: (initializer) => (initializer ? createListed(initializer) : createListed),
};
