import { useState, type ReactNode } from 'react';
import { PHONE_QUERY, type PreviewControls } from '../preview/PreviewControls';
import { DEMO_CHECK_IN_CODE } from '../seed/demoEvents';
import { ActionButtons } from './ActionButtons';
import './panel.css';
import { ReminderButtons } from './ReminderButtons';
import { SimulatorFields } from './SimulatorFields';

export function PreviewShell(): ReactNode {
  const [controls, setControls] = useState<PreviewControls>();
  return (
    <main className="shell">
      <iframe
        title="Sanpoint"
        src={PHONE_QUERY}
        allow="clipboard-write"
        onLoad={({ currentTarget }) => setControls(currentTarget.contentWindow?.previewControls)}
      />
      <aside className="panel" lang="en">
        <h1>Dev panel</h1>
        {controls && <SimulatorFields controls={controls} />}
        {controls && <ActionButtons controls={controls} />}
        <div>
          Event check-in code: <strong>{DEMO_CHECK_IN_CODE}</strong>
        </div>
        {controls && <ReminderButtons controls={controls} />}
      </aside>
    </main>
  );
}
