import { draftOf, isUnsaved, reduceDraft } from '@crew/core/plots/draft';
import { describeHome } from '@crew/core/plots/names';
import type { NewPlotInput, PlotContent, StagePlot } from '@crew/core/plots/schemas';
import type { MakeRepeatable } from '@crew/core/repeats';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useReducer, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionMenu, MenuButton } from '@/components/ActionMenu';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { PlotTitleSheet } from '@/components/plots/PlotTitleSheet';
import { Screen } from '@/components/Screen';
import { useBreakpoints } from '@/constants/layout';
import { useLeaveGuard } from '@/lib/helpers/leave-guard';
import { askToDelete, showFailure } from '@/lib/helpers/overlays';
import { createPlot, deletePlot, movePlot, savePlot } from '@/lib/subjects/plots';
import { showQuery } from '@/lib/subjects/shows';
import { useSharePdf } from '../use-share-pdf';
import { DrawingTable } from './DrawingTable';

interface Props {
  /** The day that it was opened from. */
  showId: string;
  /** The latest that the server has told of. */
  plot: StagePlot;
  deleted: boolean;
}

export function PlotEditor({ showId, plot, deleted }: Props): ReactElement {
  const navigation = useNavigation();
  const { twoColumns } = useBreakpoints();
  const [draft, dispatch] = useReducer(reduceDraft, plot, draftOf);
  const [asking, setAsking] = useState<'rename' | 'copy' | 'day-copy' | 'conflict' | null>(null);
  const onTour = Boolean(useQuery(showQuery(showId)).data?.tourId);
  const { content, selected } = draft;
  const unsaved = isUnsaved(draft);
  const allowLeaving = useLeaveGuard(unsaved);

  const save = useMutation({
    mutationFn: (sent: { content: PlotContent; version: number }) =>
      savePlot(showId, plot.id, { ...sent.content, version: sent.version }),
    onSuccess: ({ version }, sent) => dispatch({ type: 'saved', content: sent.content, version }),
  });
  const overtaken = plot.version > draft.version && !save.isPending;
  if (overtaken && !unsaved) dispatch({ type: 'load', plot });

  function loadTheirs(): void {
    save.reset();
    dispatch({ type: 'load', plot });
  }

  async function openCopy(input: NewPlotInput): Promise<void> {
    const { id } = await createPlot(showId, input);
    allowLeaving();
    navigation.dispatch(StackActions.replace('Plot', { showId, plotId: id }));
  }
  const saveCopy = (title: string, repeatable: MakeRepeatable): Promise<void> =>
    openCopy(repeatable({ ...content, title }));
  const saveDayCopy = (title: string, repeatable: MakeRepeatable): Promise<void> =>
    openCopy(repeatable({ ...content, title, replacesId: plot.id }));

  // The PDF is of what the server has.
  const pdf = useSharePdf();
  function sharePdf(): void {
    if (!unsaved) pdf.share(plot);
    else if (overtaken) setAsking('conflict');
    else save.mutate({ content, version: draft.version }, { onSuccess: (saved) => pdf.share(saved) });
  }

  async function confirmDeletion(): Promise<void> {
    const message = plot.replacesId
      ? 'This day will have the tour’s plot again.'
      : `It will be gone for everyone on the ${plot.tourId ? 'tour' : 'show'}.`;
    if (!(await askToDelete(plot.title, message))) return;
    await deletePlot(plot);
    allowLeaving();
    navigation.goBack();
  }

  function problem(): ReactElement | null {
    if (deleted) {
      return (
        <Banner
          message="This plot has been deleted."
          action={{ label: 'Save a copy', onPress: () => setAsking('copy') }}
        />
      );
    }
    if (overtaken) {
      const action = { label: 'Choose', onPress: () => setAsking('conflict') };
      return <Banner message="Someone else saved this plot while you were editing it." action={action} />;
    }
    return save.error && <Banner tone="danger" message={`Not saved. ${save.error.message}`} />;
  }

  const home = describeHome(plot);
  const banner = problem();
  const close = (): void => setAsking(null);
  return (
    <Screen
      back
      title={content.title}
      subtitle={(unsaved ? 'Unsaved changes' : 'Saved') + (home ? ` · ${home}` : '')}
      menu={
        <MenuButton
          label="Plot menu"
          title={content.title}
          actions={[
            { label: 'Rename', icon: 'edit-2', onPress: () => setAsking('rename') },
            !deleted &&
              plot.tourId !== null && {
                label: 'Change for this day only',
                icon: 'git-branch',
                onPress: () => setAsking('day-copy'),
              },
            { label: 'Save as a copy', icon: 'copy', onPress: () => setAsking('copy') },
            !deleted &&
              onTour && {
                label: plot.tourId ? 'Keep on this day only' : 'Put on every day of the tour',
                icon: plot.tourId ? 'calendar' : 'truck',
                onPress: () => movePlot(plot, { showId, wholeTour: !plot.tourId }).catch(showFailure),
              },
            !deleted && {
              label: 'Delete plot',
              icon: 'trash-2',
              danger: true,
              onPress: () => confirmDeletion().catch(showFailure),
            },
          ]}
        />
      }
      footer={
        <>
          {banner && <View style={styles.problem}>{banner}</View>}
          <IconButton
            label="Undo"
            icon="corner-up-left"
            variant="secondary"
            disabled={draft.past.length === 0}
            onPress={() => dispatch({ type: 'undo' })}
          />
          <Button
            label="PDF"
            accessibilityLabel={unsaved ? 'Share PDF, after saving' : 'Share PDF'}
            icon="share"
            variant="secondary"
            grow={!twoColumns}
            disabled={deleted || save.isPending}
            loading={pdf.isPending}
            onPress={sharePdf}
          />
          <Button
            label="Save"
            icon="check"
            grow={!twoColumns}
            disabled={!unsaved || deleted}
            loading={save.isPending}
            onPress={() =>
              overtaken ? setAsking('conflict') : save.mutate({ content, version: draft.version })
            }
          />
        </>
      }
    >
      <DrawingTable
        showId={showId}
        content={content}
        selected={selected}
        onSelect={(index) => dispatch({ type: 'select', index })}
        dispatch={dispatch}
      />
      {asking === 'rename' && (
        <PlotTitleSheet
          heading="Rename plot"
          submitLabel="Rename"
          title={content.title}
          onSubmit={(title) => dispatch({ type: 'rename', title })}
          onClose={close}
        />
      )}
      {asking === 'copy' && (
        <PlotTitleSheet
          heading="Save as a copy"
          submitLabel="Save copy"
          title={`${content.title} (copy)`}
          onSubmit={saveCopy}
          onClose={close}
        />
      )}
      {asking === 'day-copy' && (
        <PlotTitleSheet
          heading="This day’s own copy"
          submitLabel="Save copy"
          title={content.title}
          onSubmit={saveDayCopy}
          onClose={close}
        />
      )}
      {asking === 'conflict' && (
        <ActionMenu
          title="Someone else saved this plot first"
          onClose={close}
          actions={[
            { label: 'Keep both: save mine as a copy', icon: 'copy', onPress: () => setAsking('copy') },
            { label: 'Discard mine and load theirs', icon: 'download', danger: true, onPress: loadTheirs },
            {
              label: 'Replace theirs with mine',
              icon: 'upload',
              danger: true,
              onPress: () => save.mutate({ content, version: plot.version }),
            },
          ]}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ problem: { width: '100%' } });
