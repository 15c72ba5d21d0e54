import { runStaffCommand } from './runStaffCommand';

async function runCommandLine(commandLine) {
  const lines = [];
  const addLine = (text) => lines.push(text);
  const exitCode = await runStaffCommand(commandLine.split(' '), {
    connectToProject: (projectId) => Promise.reject(new Error(`${projectId} is unreachable`)),
    operator: 'sato@office',
    terminal: { printLine: addLine, printStatus: addLine },
  });
  return { exitCode, output: lines.join('\n') };
}

it.each([
  ['--help', 'write-contest-results'],
  ['import --help', '--column <field=heading>'],
])('prints help for "%s"', async (commandLine, expected) => {
  expect(await runCommandLine(commandLine)).toEqual({
    exitCode: 0,
    output: expect.stringContaining(expected),
  });
});

it('requires --project', async () => {
  expect(await runCommandLine('list-reviews')).toEqual({
    exitCode: 2,
    output: "error: required option '--project <id>' not specified",
  });
});

it.each([
  ['list-reviews', 'error: pref is unreachable'],
  ['improt', 'Did you mean import?'],
  ['import users a.csv', 'Allowed choices are events, shops'],
  ['import shops a.csv --default points', 'Write name=value.'],
  ['export shops --output a.pdf', 'must end in .xlsx or .csv'],
  ['export shops --output missing/a.csv', 'The directory missing does not exist.'],
  ['print-posters --month 2027-13 --output a.pdf', 'Write YYYY-MM'],
  ['adjust-points 1 --points=1.5 --reason a', 'Write a whole number'],
  ['adjust-points 1 --points=0 --reason a', 'other than 0'],
  ['adjust-points 1 --points=5', "required option '--reason <text>'"],
  ['cancel-event walk --reason --apply', 'Write a text of 1 to 200 characters.'],
  ['cancel-event a/b/c --reason a', 'without "/"'],
])('exits with 2 for "%s"', async (commandLine, expected) => {
  expect(await runCommandLine(`${commandLine} --project pref`)).toEqual({
    exitCode: 2,
    output: expect.stringContaining(expected),
  });
});
