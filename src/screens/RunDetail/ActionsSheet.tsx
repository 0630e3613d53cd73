import {useTranslation} from 'react-i18next';
import type {IconName} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {Sheet} from '../../components/Sheet';
import {isCorrectable} from '../../core/runs/correction';
import type {Run} from '../../domain/runs/run';

const ACTIONS = [
  {action: 'edit', icon: 'pencil-outline'},
  {action: 'correct', icon: 'tune-variant'},
  {action: 'export', icon: 'file-export-outline'},
  {action: 'delete', icon: 'delete-outline'},
] as const satisfies {action: string; icon: IconName}[];

export type RunAction = (typeof ACTIONS)[number]['action'];

interface ActionsSheetProps {
  run: Run;
  isVisible: boolean;
  onAction(action: RunAction): void;
  onClose(): void;
}

export function ActionsSheet({run, isVisible, onAction, onClose}: ActionsSheetProps) {
  const {t} = useTranslation();
  const actions = ACTIONS.filter(({action}) => action !== 'correct' || isCorrectable(run));
  return (
    <Sheet isVisible={isVisible} title={t('runDetail.actions.title')} onClose={onClose}>
      {actions.map(({action, icon}) => (
        <ListRow
          key={action}
          icon={icon}
          title={t(`runDetail.actions.${action}`)}
          isDestructive={action === 'delete'}
          onPress={() => onAction(action)}
        />
      ))}
    </Sheet>
  );
}
