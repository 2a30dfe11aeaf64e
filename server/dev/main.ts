import { runCommand } from '../src/cli/runCommand.ts';
import { serveUntilSignal } from '../src/server.ts';
import { createDevEnvironment } from './devEnvironment.ts';
import { parseDevOptions } from './devOptions.ts';

await runCommand(async () => {
  const options = parseDevOptions(process.argv.slice(2), process.env);
  const { context, app } = await createDevEnvironment(options, console.log);
  console.log(`Serving the API at ${context.config.PUBLIC_URL}`);
  await serveUntilSignal(context, app);
});
