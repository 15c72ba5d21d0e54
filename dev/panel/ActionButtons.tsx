import { useState, type ReactNode } from 'react';
import { createAppInvitationUrl } from '../../src/domain/groups/invitation';
import { runRankingJob } from '../emulators/runRankingJob';
import type { PreviewControls } from '../preview/PreviewControls';
import { DEMO_JOIN_CODE, DEMO_RESIDENT_ID } from '../seed/testLogins';

interface PanelAction {
  label: string;
  run: (controls: PreviewControls) => Promise<void>;
}

const ACTIONS: PanelAction[] = [
  {
    label: 'Sign in as the demo resident',
    run: async (controls) => controls.reinstallApp(DEMO_RESIDENT_ID),
  },
  { label: 'Start a new install', run: async (controls) => controls.reinstallApp() },
  {
    label: 'Open an invitation link',
    run: async (controls) => controls.openLink(createAppInvitationUrl(DEMO_JOIN_CODE)),
  },
  { label: 'Compute rankings now', run: runRankingJob },
];

export function ActionButtons({ controls }: { controls: PreviewControls }): ReactNode {
  const [status, setStatus] = useState('');

  function runAction({ label, run }: PanelAction): void {
    setStatus(`${label}…`);
    run(controls).then(
      () => setStatus(`${label}: done`),
      (error: unknown) => setStatus(`${label}: ${String(error)}`),
    );
  }

  return (
    <>
      {ACTIONS.map((action) => (
        <button key={action.label} type="button" onClick={() => runAction(action)}>
          {action.label}
        </button>
      ))}
      <output>{status}</output>
    </>
  );
}
