import {getErrorMessage} from '../recording/recordingFormat';
import {runReplayCommand} from './replayCommand';

// npm runs scripts in the project root, and passes the caller's directory as INIT_CWD.
runReplayCommand(process.argv.slice(2), process.env.INIT_CWD ?? '.').then(
  output => process.stdout.write(`${JSON.stringify(output)}\n`),
  error => {
    process.stderr.write(`${getErrorMessage(error)}\n`);
    // `process.exit` would truncate output that a pipe has not yet accepted.
    process.exitCode = 1;
  },
);
