import Zap from "lucide-react-native/icons/zap";
import { useState, type ComponentType, type ReactElement } from "react";
import { AccessibilityInfo, Keyboard, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { PageContent } from "@/components/ui/Screen";
import type { CalculationRun } from "@/domain/history/calculation";
import { MAX_TITLE_LENGTH } from "@/domain/limits";
import type { FieldErrors } from "@/domain/parsing/draftReader";
import { runCalculation } from "@/domain/tools/runCalculation";
import type { ToolDefinition } from "@/domain/tools/toolDefinition";
import { useAppStore } from "@/hooks/useAppContext";
import { useDraft } from "@/hooks/useDraft";
import { useLayout } from "@/hooks/useLayout";
import { useNumberFormatter } from "@/hooks/useNumberFormatter";
import { useReplaceDraft } from "@/hooks/useReplaceDraft";

import { Field } from "./Field";
import { FormContext, type FocusedInput } from "./formContext";
import { FormFooter } from "./FormFooter";
import type { ToolFormProps } from "./toolForm";
import { useErrorScrolling } from "./useErrorScrolling";

const NO_ERRORS: FieldErrors = {};
const KEYBOARD_BAR_HEIGHT = 72;
const ERROR_MESSAGE_HEIGHT = 64;

export interface CalculatorProps {
  onCalculate: (run: CalculationRun) => void;
}

interface TypedCalculatorProps<Draft, Inputs, Outputs> extends CalculatorProps {
  definition: ToolDefinition<Draft, Inputs, Outputs>;
  Form: ComponentType<ToolFormProps<Draft>>;
}

/** Everything that the tools' forms share: the draft, label, sample data, errors, keyboard and footer. */
export function Calculator<Draft, Inputs, Outputs>({
  definition,
  Form,
  onCalculate,
}: TypedCalculatorProps<Draft, Inputs, Outputs>): ReactElement {
  const formatter = useNumberFormatter();
  const { isShort } = useLayout();
  const { label, fields, changeFields, changeLabel, suggestLabel } =
    useDraft(definition);
  const replaceDraft = useReplaceDraft();
  const hasWriteFailed = useAppStore("drafts", (state) => state.hasWriteFailed);
  const [focusedInput, setFocusedInput] = useState<FocusedInput | null>(null);
  const [failureCount, setFailureCount] = useState(0);
  const { scrollViewRef, contentRef, registerErrorView } =
    useErrorScrolling(failureCount);

  // After a failed Calculate, errors follow each edit, so a fixed field clears at once.
  const validation =
    failureCount > 0
      ? definition.parseDraft(fields, formatter.decimalMark)
      : null;
  const errors =
    validation?.status === "invalid" ? validation.errors : NO_ERRORS;

  function submitDraft(): void {
    Keyboard.dismiss();
    const result = definition.parseDraft(fields, formatter.decimalMark);
    if (result.status === "ok") {
      setFailureCount(0);
      onCalculate(
        runCalculation(definition, label.trim(), result.inputs, formatter),
      );
    } else {
      setFailureCount(failureCount + 1);
      AccessibilityInfo.announceForAccessibility(
        Object.values(result.errors).join(" "),
      );
    }
  }

  function fillSampleData(): void {
    const sampleFields = definition.formatDraft(
      definition.sampleInputs,
      formatter.decimalMark,
    );
    replaceDraft(
      definition,
      { label: definition.sampleLabel, fields: sampleFields },
      "Sample data replaced your inputs",
    );
  }

  return (
    <FormContext value={{ setFocusedInput, registerErrorView, suggestLabel }}>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={
          KEYBOARD_BAR_HEIGHT + (isShort ? 0 : ERROR_MESSAGE_HEIGHT)
        }
        keyboardShouldPersistTaps="handled"
      >
        <View ref={contentRef} collapsable={false}>
          <PageContent>
            {hasWriteFailed && (
              <Notice
                tone="warning"
                isAnnounced
                title="This form is not being saved"
                message="Free up some space before you close the app."
              />
            )}
            <Form
              draft={fields}
              errors={errors}
              onChange={changeFields}
              bindField={(name) => ({
                value: String(fields[name]),
                error: errors[name],
                onChangeText: (text) =>
                  changeFields((draft) => ({ ...draft, [name]: text })),
              })}
              sampleButton={
                <Button
                  variant="link"
                  icon={Zap}
                  label="Use sample data"
                  onPress={fillSampleData}
                />
              }
              labelField={
                <Field
                  kind="text"
                  label="Label (optional)"
                  placeholder="Part, lot or machine"
                  maxLength={MAX_TITLE_LENGTH}
                  value={label}
                  onChangeText={changeLabel}
                />
              }
            />
          </PageContent>
        </View>
      </KeyboardAwareScrollView>
      <FormFooter
        focusedInput={focusedInput}
        onReset={() =>
          replaceDraft(
            definition,
            { label: "", fields: definition.emptyDraft },
            "Form cleared",
          )
        }
        onCalculate={submitDraft}
      />
    </FormContext>
  );
}
