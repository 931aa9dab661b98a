/** A phone runs one copy of the app, so its storage is always ours alone. */
export default { claim: async () => {} };
