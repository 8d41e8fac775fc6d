import { legalMessages } from "./legal";

export const subscriptionMessages = {
  proName: "Filbert Pro",
  // Each text can use `free` and `pro`, the rows of TIER_LIMITS.
  features: {
    brushes: {
      title: "All {{pro.brushCount}} brushes",
      description: "Watercolor, oil, chalk, sparkle and more.",
    },
    layers: {
      title: "Up to {{pro.maxLayerCount}} layers",
      description: "Keep lines and color apart. Free has\u00a0{{free.maxLayerCount}}.",
    },
    canvasSize: {
      title: "Canvases up to {{pro.maxCanvasSidePx}}\u00a0px",
      description: "Room for detail and print. Free stops at {{free.maxCanvasSidePx}}\u00a0px.",
    },
    blendModes: {
      title: "{{pro.blendModeCount}} blend modes",
      description: "Shade with Multiply and light with Screen or Overlay.",
    },
    symmetry: {
      title: "Symmetry guides",
      description: "Mirror every stroke, or repeat it around a center.",
    },
    adjustments: {
      title: "Adjustments",
      description: "Hue, saturation, brightness, blur and invert.",
    },
    fullResolutionExport: {
      title: "Full-resolution export",
      description: "Keep every pixel. Free stops at {{free.maxExportSidePx}}\u00a0px.",
    },
    transparentExport: {
      title: "Transparent PNG",
      description: "Leave the background out for stickers and logos.",
    },
    psdExport: {
      title: "Layered PSD",
      description: "Finish on a computer with every layer intact.",
    },
    timelapseVideo: {
      title: "Time-lapse video",
      description: "Share the making of an artwork as a video.",
    },
    studioAssist: {
      title: "Studio Assist",
      description:
        "{{pro.assistImagesPerPeriod}} AI images a month: references, styles and color for line art.",
    },
  },
  plans: {
    monthly: {
      name: "Monthly",
      period: "per month",
      renewal: "Renews at {{price}} every month until you cancel.",
    },
    yearly: {
      name: "Yearly",
      period: "per year",
      renewal: "Renews at {{price}} every year until you cancel.",
    },
  },
  paywall: {
    otherFeatures: "Also in Pro",
    planGroup: "Plan",
    planLabel: "{{name}}, {{price}} {{period}}",
    subscribe: "Subscribe",
    restore: "Restore",
    loadingPrices: "Loading prices",
    pricesFailed: "Prices can't be loaded. Check your connection and try again.",
    renewalTerms:
      "Your store account is charged when you confirm. The subscription renews automatically unless you cancel at least 24 hours before the period ends. You can cancel at any time in your store account, and your artworks stay yours.",
    unlocked: "Filbert Pro is unlocked.",
    purchaseFailed: {
      title: "The purchase didn't go through",
      message:
        "Check your connection and payment method, then try again. If you were charged, tap Restore.",
    },
    purchasePending: {
      title: "Waiting for approval",
      message: "Pro unlocks as soon as your purchase is approved. You can keep painting meanwhile.",
    },
    planSuspended: {
      title: "Your plan is paused or on hold",
      message:
        "To get Pro back, tap Manage subscription in Settings, then resume the plan or update your payment method.",
    },
    restoreFailed: {
      title: "Purchases can't be restored",
      message: "Check your connection, sign in to your store account and try again.",
    },
    nothingToRestore: {
      title: "Nothing to restore",
      message:
        "This store account has no active subscription. Sign in to the account that you subscribed with and try again.",
    },
  },
  settings: {
    title: "Subscription",
    status: {
      free: "Free",
      monthly: "Pro, monthly",
      yearly: "Pro, yearly",
      expired: "Pro has expired",
    },
    freeLimits:
      "{{free.brushCount}} brushes, {{free.maxLayerCount}} layers and canvases up to {{free.maxCanvasSidePx}}\u00a0px",
    periodWithDate: {
      renewing: "Renews on {{date}}",
      canceled: "Expires on {{date}}",
      paymentFailed: "Your payment failed. Update it by {{date}} to keep Pro.",
      unknown: "Paid through {{date}}",
      expired: "Expired on {{date}}. Your artworks still open with all their layers.",
    },
    periodWithoutDate: {
      renewing: "Renews automatically",
      canceled: "Expires at the end of this period",
      paymentFailed: "Your payment failed. Update it to keep Pro.",
      unknown: "Active",
      expired: "Your artworks still open with all their layers.",
    },
    upgrade: "Get Filbert Pro",
    renew: "Renew Filbert Pro",
    manage: "Manage subscription",
    manageFailed: "The store can't be opened. Manage your subscription in the store's own app.",
  },
  legal: legalMessages,
} as const;
