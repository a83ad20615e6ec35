import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { Component, type ReactNode } from "react";

import { MAX_READING_WIDTH } from "@/config/theme/metrics";

import { EmptyState } from "./EmptyState";
import { Header } from "./Header";
import { Screen, ScrollPage } from "./Screen";

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces children that throw while rendering. Its action mounts them again, at their initial state. */
export class ErrorBoundary extends Component<
  { children: ReactNode },
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <Header title="Specline" />
        <ScrollPage maxWidth={MAX_READING_WIDTH}>
          <EmptyState
            icon={TriangleAlert}
            title="Something went wrong"
            hint="Your saved results and what you typed are still here."
            actionLabel="Back to Home"
            onAction={() => this.setState({ hasError: false })}
          />
        </ScrollPage>
      </Screen>
    );
  }
}
