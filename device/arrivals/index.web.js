/** Other apps cannot send anything to a web page. */
export default { subscribe: () => () => {} };
