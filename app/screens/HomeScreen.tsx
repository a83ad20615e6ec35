import BookOpen from "lucide-react-native/icons/book-open";
import type { ReactElement } from "react";

import { FavoriteCard } from "@/components/home/FavoriteCard";
import { HeroCard } from "@/components/home/HeroCard";
import { ToolGroups } from "@/components/home/ToolGroups";
import { BrandMark } from "@/components/ui/BrandMark";
import { Carousel } from "@/components/ui/Carousel";
import { Chip } from "@/components/ui/Chip";
import { Header } from "@/components/ui/Header";
import { IconButton } from "@/components/ui/IconButton";
import { Screen, ScrollPage } from "@/components/ui/Screen";
import { Section } from "@/components/ui/Section";
import { TOOL_CATALOG } from "@/config/toolCatalog";
import { TOOL_ICONS } from "@/config/toolIcons";
import { useAppStore } from "@/hooks/useAppContext";
import { useNumberFormatter } from "@/hooks/useNumberFormatter";

import { useAppNavigation } from "../navigation/routes";
import { useToolNavigation } from "../navigation/useToolNavigation";
import { TOOL_REGISTRY } from "../toolRegistry";

const MAX_FAVORITE_CARD_COUNT = 10;

export function HomeScreen(): ReactElement {
  const navigation = useAppNavigation();
  const formatter = useNumberFormatter();
  const { openTool, showRun, openSavedResult } = useToolNavigation();
  const recentTools = useAppStore("recentTools", (state) => state.tools);
  const summaries = useAppStore("history", (state) => state.summaries);
  const favorites = summaries
    .filter(({ isFavorite }) => isFavorite)
    .slice(0, MAX_FAVORITE_CARD_COUNT);
  return (
    <Screen>
      <Header title="Specline" logo={<BrandMark width={34} strokeWidth={7} />}>
        <IconButton
          variant="header"
          icon={BookOpen}
          label="Formula reference"
          onPress={() => navigation.navigate("FormulaIndex")}
        />
      </Header>
      <ScrollPage>
        <HeroCard
          onNewStudy={() => openTool("capability")}
          onTrySample={() =>
            showRun(TOOL_REGISTRY.capability.runSample(formatter), {
              isFromForm: false,
            })
          }
        />
        {recentTools.length > 0 && (
          <Section title="Recents">
            <Carousel>
              {recentTools.map(({ toolId }) => {
                const { name } = TOOL_CATALOG[toolId];
                return (
                  <Chip
                    key={toolId}
                    label={name}
                    accessibilityLabel={`Recent: ${name}`}
                    icon={TOOL_ICONS[toolId]}
                    onPress={() => openTool(toolId)}
                  />
                );
              })}
            </Carousel>
          </Section>
        )}
        {favorites.length > 0 && (
          <Section title="Favorites">
            <Carousel>
              {favorites.map((summary) => (
                <FavoriteCard
                  key={summary.id}
                  summary={summary}
                  onPress={() => openSavedResult(summary)}
                />
              ))}
            </Carousel>
          </Section>
        )}
        <ToolGroups onOpenTool={openTool} />
      </ScrollPage>
    </Screen>
  );
}
