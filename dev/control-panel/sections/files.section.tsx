import { strToU8 } from 'fflate';
import { useMemo } from 'react';

import type { ReadableFile } from '../../../src/platform/files';
import { Card } from '../../../src/ui/card';
import { Chip, ChipGroup } from '../../../src/ui/chip';
import { Text } from '../../../src/ui/text';
import { createMemoryFile, type FakeFiles } from '../../fake-platform/fake-files';
import {
  buildAcceptedFiles,
  buildKeyLogFile,
  buildRefusedFiles,
} from '../../samples/picker-samples';
import type { PanelProps, PanelSection } from '../panel-section';

function pickComputerFile(files: FakeFiles): void {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  input.onchange = () => {
    const file = input.files?.[0];
    if (!file) return;
    const readBytes = async (offset: number, length: number) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer());
    const { name, size: sizeBytes } = file;
    files.nextPickedFile = { uri: `computer:///${name}`, name, sizeBytes, readBytes };
  };
  input.click();
}

function downloadFile({ name, mimeType, text }: FakeFiles['sharedFiles'][number]): void {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

function describeNextFile({ nextPickedFile }: FakeFiles): string {
  if (nextPickedFile) return `The picker returns ${nextPickedFile.name}.`;
  return nextPickedFile === null
    ? 'The picker is cancelled.'
    : 'The picker returns what suits the screen: a sample, the log with the key, or the latest shared file.';
}

function FilesSection({ harness }: PanelProps) {
  const { files } = harness.platform;
  const { id: modelId, displayName } = harness.band.model;
  const keyLogFile = useMemo(() => buildKeyLogFile(), []);
  const acceptedFiles = useMemo(() => buildAcceptedFiles(modelId), [modelId]);
  const refusedFiles = useMemo(() => buildRefusedFiles(modelId), [modelId]);
  const offerFile = (nextPickedFile: FakeFiles['nextPickedFile']) => {
    Object.assign(files, { nextPickedFile });
  };
  const renderChoice = (label: string, file: FakeFiles['nextPickedFile']) => (
    <Chip
      key={label}
      label={label}
      selectionRole="radio"
      isSelected={files.nextPickedFile === file || files.nextPickedFile?.name === label}
      onPress={() => offerFile(file)}
    />
  );
  const renderFile = (file: ReadableFile) => renderChoice(file.name, file);

  return (
    <>
      <Card title="The phone's file picker">
        <Text tone="neutral">{describeNextFile(files)}</Text>
        <ChipGroup>
          {renderChoice('Automatic', undefined)}
          {renderChoice('Cancelled', null)}
          {renderFile(keyLogFile)}
          <Chip icon="laptop" label="From this computer" onPress={() => pickComputerFile(files)} />
        </ChipGroup>
        {acceptedFiles.length > 0 && <Text variant="label">{`Fits ${displayName}`}</Text>}
        <ChipGroup>{acceptedFiles.map(renderFile)}</ChipGroup>
        <Text variant="label">Refused</Text>
        <ChipGroup>{refusedFiles.map(renderFile)}</ChipGroup>
      </Card>
      <Card title="Files that the app shared">
        {files.sharedFiles.length === 0 && <Text tone="neutral">None yet.</Text>}
        {files.sharedFiles.map((file, index) => (
          <ChipGroup key={index}>
            <Chip icon="download" label={file.name} onPress={() => downloadFile(file)} />
            <Chip
              label="Return it from the picker"
              onPress={() => offerFile(createMemoryFile(file.name, strToU8(file.text)))}
            />
          </ChipGroup>
        ))}
      </Card>
    </>
  );
}

export const section: PanelSection = {
  title: 'Files',
  icon: 'file-outline',
  sortIndex: 80,
  Component: FilesSection,
};
