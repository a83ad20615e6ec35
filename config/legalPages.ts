export const LEGAL_PAGES = {
  Privacy: [
    {
      heading: "We collect nothing",
      text: "Specline has no account, server, advertising or analytics. Your measurements and results are calculated and stored on this device only.",
    },
    {
      heading: "Clipboard and sharing",
      text: "The app reads the clipboard only when you tap Paste. A result leaves the device only when you share it, and goes only where you send it.",
    },
    {
      heading: "The app store",
      text: "Specline asks the App Store or Google Play for the price of Pro and whether you have it, and may show the store’s own rating prompt. The store handles payment under its own privacy policy. It never receives your measurements, and we never see your payment details.",
    },
    {
      heading: "Deleting your data",
      text: "Delete single results in History, or all of them in Settings. Reset clears a form. Removing the app removes everything. History is left out of device backups.",
    },
  ],
  Terms: [
    {
      heading: "Using Specline",
      text: "Specline is licensed to you under the standard terms of the store that you got it from. You may use its results for any purpose, including at work.",
    },
    {
      heading: "Your decisions",
      text: "Results depend on the data you enter and on the assumptions in the formula reference. They support your judgement and do not replace your procedures, contracts or the published standards. To the extent that the law allows, the app comes without warranty.",
    },
    {
      heading: "The Pro subscription",
      text: "Pro is billed monthly to your store account at the price shown before you buy. A free trial becomes a paid subscription when it ends. Pro renews automatically unless you cancel at least 24 hours before the current period ends.",
    },
    {
      heading: "Cancelling",
      text: "Cancel at any time in your store account, which also handles refunds. Pro lasts until the end of the paid period. After that, the free tools keep working and all your saved results still open.",
    },
  ],
};

export type LegalPageTitle = keyof typeof LEGAL_PAGES;
