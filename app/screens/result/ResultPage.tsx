import { format } from "date-fns/format";
import BookOpen from "lucide-react-native/icons/book-open";
import Pencil from "lucide-react-native/icons/pencil";
import Share from "lucide-react-native/icons/share";
import Star from "lucide-react-native/icons/star";
import { useRef, type ReactElement, type ReactNode } from "react";
import type { View } from "react-native";

import { ReportView } from "@/components/report/ReportView";
import type { Tool, ToolResult } from "@/components/tools/createTool";
import { Button } from "@/components/ui/Button";
import { flexStyles, Row } from "@/components/ui/Flex";
import { Header } from "@/components/ui/Header";
import { IconButton } from "@/components/ui/IconButton";
import { Footer, Screen, ScrollPage } from "@/components/ui/Screen";
import { TOOL_CATALOG } from "@/config/toolCatalog";
import { formatShareText } from "@/domain/report/formatShareText";
import { useAppStore, useServices } from "@/hooks/useAppContext";
import { useHistoryActions } from "@/hooks/useHistoryActions";
import { useLayout } from "@/hooks/useLayout";
import { useNumberFormatter } from "@/hooks/useNumberFormatter";

import { useAppNavigation } from "../../navigation/routes";
import { useToolNavigation } from "../../navigation/useToolNavigation";

interface ResultPageProps {
  tool: Tool;
  result: ToolResult;
  /** Null while the result is not saved. */
  calculationId: string | null;
  /** True when the calculator beneath this screen still holds the inputs. */
  isFromForm?: boolean;
  notice?: ReactNode;
}

export function ResultPage({
  tool,
  result,
  calculationId,
  isFromForm = false,
  notice,
}: ResultPageProps): ReactElement {
  const navigation = useAppNavigation();
  const { shareText, getCurrentTime } = useServices();
  const formatter = useNumberFormatter();
  const { isTablet } = useLayout();
  const { toggleFavorite } = useHistoryActions();
  const { switchToTool } = useToolNavigation();
  const showToast = useAppStore("toast", (state) => state.showToast);
  const summary = useAppStore("history", (state) =>
    state.summaries.find(({ id }) => id === calculationId),
  );
  const shareButton = useRef<View>(null);

  const { name, subtitle } = TOOL_CATALOG[tool.id];
  const title = summary?.title ?? (result.label || name);
  const report = result.buildReport(formatter);

  function shareResult(): void {
    const subject = title === name ? name : `${name}: ${title}`;
    const date = format(
      summary?.updatedAt ?? getCurrentTime(),
      "d MMM yyyy, HH:mm",
    );
    const content = {
      title: subject,
      subtitle: summary?.isSample ? `${date} (sample data)` : date,
      report,
      inputs: result.describeInputs(formatter),
    };
    shareText({
      subject,
      message: formatShareText(content, formatter),
      anchor: shareButton.current,
    }).catch(() => showToast("Sharing didn’t open. Try again."));
  }

  function editInputs(): void {
    switchToTool({
      toolId: tool.id,
      draft: isFromForm ? undefined : result.formatDraft(formatter.decimalMark),
    });
  }

  const links = [
    { icon: Pencil, label: "Edit inputs", onPress: editInputs },
    {
      icon: BookOpen,
      label: "Formula",
      onPress: () => navigation.navigate("Formula", { toolId: tool.id }),
    },
  ];

  return (
    <Screen>
      <Header
        title={name}
        subtitle={title === name ? subtitle : title}
        onBack={navigation.goBack}
      >
        {isTablet &&
          links.map((link) => (
            <IconButton key={link.label} variant="header" {...link} />
          ))}
        <IconButton
          variant="header"
          icon={Star}
          label={
            summary?.isFavorite ? "Remove from Favorites" : "Add to Favorites"
          }
          isIconFilled={summary?.isFavorite}
          isDisabled={!summary}
          onPress={() => summary && toggleFavorite(summary)}
        />
        <IconButton
          ref={shareButton}
          variant="header"
          icon={Share}
          label="Share as text"
          onPress={shareResult}
        />
      </Header>
      <ScrollPage>
        {notice}
        <ReportView report={report} />
      </ScrollPage>
      {!isTablet && (
        <Footer>
          <Row gap="md">
            {links.map((link) => (
              <Button
                key={link.label}
                variant="secondary"
                style={flexStyles.fill}
                {...link}
              />
            ))}
          </Row>
        </Footer>
      )}
    </Screen>
  );
}
