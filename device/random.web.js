// Browsers have crypto.getRandomValues already.
