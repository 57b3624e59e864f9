import { reloadAppAsync } from 'expo';
import { Component, type ReactNode } from 'react';
import { Backdrop } from '@/components/Backdrop';
import { EmptyState } from '@/components/EmptyState';
import { reportCrash } from '@/lib/device/crash-reports';
import { useWebApp } from '@/lib/device/web-app/store';

function reload(): void {
  // A version that is waiting may hold the fix.
  void (useWebApp.getState().reload ?? reloadAppAsync)();
}

export class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override componentDidCatch(error: Error): void {
    reportCrash(error);
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <Backdrop>
        <EmptyState
          icon="alert-triangle"
          title="Something went wrong"
          hint="Anything that was waiting to be sent is still on this device."
          action={{ label: 'Reload', onPress: reload }}
        />
      </Backdrop>
    );
  }
}
