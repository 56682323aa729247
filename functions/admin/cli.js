import {readFile} from 'node:fs/promises';
import {parseArgs} from 'node:util';
import {initializeApp} from 'firebase-admin/app';
import {publishRelease, withdrawRelease} from './firmwareReleases.js';
import {reassignDocuments} from './reassignDocuments.js';
import {
  createPasswordLink,
  createStaff,
  disableStaff,
  enableStaff,
  setStaffClaims,
} from './staffAccounts.js';

// Every option is required. `run` resolves to the text to print.
const COMMANDS = {
  'create-staff': {
    options: ['email', 'operator'],
    run: async ({email, operator}) => {
      await createStaff({email, operatorId: operator});
      return `Created ${email}. Password link:\n${await createPasswordLink(email)}`;
    },
  },
  'reset-password': {
    options: ['email'],
    run: ({email}) => createPasswordLink(email),
  },
  'disable-staff': {
    options: ['email'],
    run: async ({email}) => {
      await disableStaff(email);
      return `Disabled ${email}`;
    },
  },
  'enable-staff': {
    options: ['email'],
    run: async ({email}) => {
      await enableStaff(email);
      return `Enabled ${email}`;
    },
  },
  'set-claims': {
    options: ['email', 'operator'],
    run: async ({email, operator}) => {
      await setStaffClaims({email, operatorId: operator});
      return `${email} is staff of ${operator}`;
    },
  },
  'remove-claims': {
    options: ['email'],
    run: async ({email}) => {
      await setStaffClaims({email, operatorId: null});
      return `${email} has no role`;
    },
  },
  'reassign-documents': {
    options: ['from', 'to'],
    run: async ({from, to}) => {
      const {profileCount, installationCount} = await reassignDocuments({
        fromEmail: from,
        toEmail: to,
      });
      return `Reassigned to ${to}: profiles ${profileCount}, installations ${installationCount}`;
    },
  },
  'publish-firmware': {
    options: ['file', 'url', 'kinds'],
    run: async ({file, url, kinds}) => {
      const release = await publishRelease({
        bytes: await readFile(file),
        fileUrl: url,
        kinds: kinds.split(',').map((kind) => kind.trim()),
      });
      return JSON.stringify(release, null, 2);
    },
  },
  'withdraw-firmware': {
    options: ['version'],
    run: async ({version}) => {
      await withdrawRelease(version);
      return `Withdrew version ${version}`;
    },
  },
};

const formatUsage = () =>
  [
    'Usage: node functions/admin/cli.js <command> --project <project> <options>',
    ...Object.entries(COMMANDS).map(
      ([name, {options}]) =>
        `  ${name} ${options.map((option) => `--${option} <${option}>`).join(' ')}`,
    ),
  ].join('\n');

const runCommand = async ([commandName, ...args]) => {
  if (!Object.hasOwn(COMMANDS, commandName)) {
    throw new Error(formatUsage());
  }
  const command = COMMANDS[commandName];
  const optionNames = ['project', ...command.options];
  const {values} = parseArgs({
    args,
    options: Object.fromEntries(
      optionNames.map((name) => [name, {type: 'string'}]),
    ),
  });
  const missingName = optionNames.find((name) => !values[name]);
  if (missingName) {
    throw new Error(`${commandName} requires --${missingName}`);
  }
  initializeApp({projectId: values.project});
  console.log(await command.run(values));
};

runCommand(process.argv.slice(2)).catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
