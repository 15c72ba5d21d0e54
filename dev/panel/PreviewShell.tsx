import { useState, type ReactNode } from 'react';
import { PHONE_QUERY, type PreviewControls } from '../preview/PreviewControls';
import { ActionButtons } from './ActionButtons';
import './panel.css';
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
      </aside>
    </main>
  );
}
