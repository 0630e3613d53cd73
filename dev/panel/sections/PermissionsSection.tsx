import type {PermissionName, PermissionStatus} from '../../../src/services/permissions/permissions';
import {Choice, Section, Toggle, type SectionProps} from '../controls';

const PERMISSION_LABELS: [PermissionName, string][] = [
  ['bluetooth', 'Bluetooth'],
  ['location', 'Location'],
  ['photos', 'Photos'],
  ['notifications', 'Notices'],
];
const STATUS_LABELS = {granted: 'Granted', requestable: 'Ask', blocked: 'Blocked'};

export function PermissionsSection({preview}: SectionProps) {
  const {permissions, appState} = preview.services;

  /** On a phone a permission changes in Settings, so the app leaves the foreground for it. */
  function changeStatus(name: PermissionName, status: PermissionStatus) {
    const wasForeground = appState.isForeground();
    preview.setForeground(false);
    permissions.statuses[name] = status;
    preview.setForeground(wasForeground);
  }

  return (
    <Section title="Permissions">
      {PERMISSION_LABELS.map(([name, label]) => (
        <Choice
          key={name}
          label={label}
          options={STATUS_LABELS}
          value={permissions.statuses[name]}
          onChange={status => changeStatus(name, status)}
        />
      ))}
      <Toggle
        label="Allow when asked"
        value={permissions.promptAnswer === 'granted'}
        onChange={isAllowed => {
          permissions.promptAnswer = isAllowed ? 'granted' : 'blocked';
        }}
      />
    </Section>
  );
}
