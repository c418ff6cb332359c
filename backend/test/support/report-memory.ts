// Preloaded into a server under test. Garbage is collected first, so the answer is what it holds.
process.on('message', () => {
  Bun.gc(true);
  process.send(process.memoryUsage.rss() / 2 ** 20);
});
