import { PushService } from '../../../../e2e/support/push-service';
import { Stack } from '../../../../e2e/support/stack';

const pushService = await PushService.start();
const stack = await Stack.start({ ...pushService.env, BURNOUT_TRUSTED_PROXIES: '127.0.0.1' });
// The channel also closes when Jest is killed, so nothing is left running.
process.once('disconnect', () => stack.close().then(() => process.exit()));
process.send([stack.url, pushService.url]);
