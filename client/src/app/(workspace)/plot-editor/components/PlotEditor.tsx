import { draftOf, isUnsaved, reduceDraft } from '@crew/core/plots/draft';
import { PLOT_ITEM_LIMIT, type PlotContent, type StagePlot } from '@crew/core/plots/schemas';
import type { MakeRepeatable } from '@crew/core/repeats';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useReducer, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionMenu, MenuButton } from '@/components/ActionMenu';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { PlotTitleSheet } from '@/components/plots/PlotTitleSheet';
import { Screen } from '@/components/Screen';
import { useBreakpoints } from '@/constants/layout';
import { useLeaveGuard } from '@/lib/helpers/leave-guard';
import { askToDelete, showFailure } from '@/lib/helpers/overlays';
import { createPlot, deletePlot, movePlot, savePlot } from '@/lib/subjects/plots';
import { showQuery } from '@/lib/subjects/shows';
import { Board } from './Board';
import { DragSurface } from './DragSurface';
import { Inspector } from './Inspector';
import { Palette } from './Palette';
import { Shortcuts } from './Shortcuts';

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
  const [asking, setAsking] = useState<'rename' | 'copy' | 'conflict' | null>(null);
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

  async function saveCopy(title: string, repeatable: MakeRepeatable): Promise<void> {
    const { id } = await createPlot(showId, repeatable({ ...content, title }));
    allowLeaving();
    navigation.dispatch(StackActions.replace('Plot', { showId, plotId: id }));
  }

  async function confirmDeletion(): Promise<void> {
    const message = `It will be gone for everyone on the ${plot.tourId ? 'tour' : 'show'}.`;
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

  const banner = problem();
  const close = (): void => setAsking(null);
  return (
    <Screen
      back
      scroll
      title={content.title}
      subtitle={(unsaved ? 'Unsaved changes' : 'Saved') + (plot.tourId ? ' · Whole tour' : '')}
      menu={
        <MenuButton
          label="Plot menu"
          title={content.title}
          actions={[
            { label: 'Rename', icon: 'edit-2', onPress: () => setAsking('rename') },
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
          <Button
            label="Undo"
            icon="corner-up-left"
            variant="secondary"
            grow={!twoColumns}
            disabled={draft.past.length === 0}
            onPress={() => dispatch({ type: 'undo' })}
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
      <Board
        panel={
          <>
            <Palette full={content.items.length >= PLOT_ITEM_LIMIT} dispatch={dispatch} />
            <Inspector item={selected === null ? undefined : content.items[selected]} dispatch={dispatch} />
          </>
        }
      >
        {(scale) => (
          <Shortcuts dispatch={dispatch}>
            <DragSurface items={content.items} selected={selected} scale={scale} dispatch={dispatch} />
          </Shortcuts>
        )}
      </Board>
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
