import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ExportAllSheet} from '../../components/export/ExportAllSheet';
import {ListRow} from '../../components/ListRow';
import {selectVisibleRuns} from '../../core/runs/runs.selectors';
import {useAppSelector} from '../../hooks/useCore';

export function ExportAllRow() {
  const {t} = useTranslation();
  const count = useAppSelector(state => selectVisibleRuns(state).length);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <ListRow
        icon="export-variant"
        title={t('dataExport.archive.title')}
        subtitle={
          count > 0 ? t('dataExport.archive.subtitle', {count}) : t('dataExport.archive.noRuns')
        }
        isDisabled={count === 0}
        onPress={() => setIsSheetVisible(true)}
      />
      <ExportAllSheet
        runCount={count}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
