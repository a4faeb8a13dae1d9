import { destination } from 'pino';
import { runtimeOf } from './app';
import { createLogger } from './log';
import { modules } from './modules';
import { connect } from './production';
import { runProgram } from './program';
import { OperatorError, readSettings } from './settings';

await runProgram(async () => {
  const [name, ...args] = process.argv.slice(2);
  const commands = modules.flatMap((module) => module.commands ?? []);
  const command = commands.find((candidate) => candidate.name === name);
  if (!command) {
    const usages = commands.map((known) => `  npm run admin -- ${known.name} ${known.usage}`);
    throw new OperatorError(['Usage:', ...usages].join('\n'));
  }
  const dependencies = await connect(readSettings(process.env), createLogger(destination(process.stderr.fd)));
  try {
    console.log(await command.run(runtimeOf(dependencies), args));
  } finally {
    dependencies.mailer.close();
    await dependencies.db.close();
  }
});
