// A replica whose clock the parent process moves forward, by sending a number of milliseconds.
import { parseSettings, startServer } from '@hearthbeam/server';
import { OffsetClock } from '../../dev/offset-clock';

const clock = new OffsetClock(Number(process.env.CLOCK_OFFSET_MS));

process.on('disconnect', () => process.exit());
process.on('message', async (milliseconds: number) => {
  await clock.jumpForward(milliseconds, async () => undefined);
  process.send!('done');
});

await startServer({
  settings: parseSettings(process.env),
  clock,
  pushSender: { sendPush: async () => 'sent' },
});
