export const legalMessages = {
  terms: {
    title: "Terms of use",
    sections: [
      {
        heading: "Using Filbert",
        body: "You may use Filbert on your own devices, for personal or commercial work. By using it you accept these terms and those of the store that you got it from.",
      },
      {
        heading: "Your artwork",
        body: "What you make is yours, and we claim no rights to it. Artworks are stored only on your device, so we can't recover them. Back up your gallery before you remove the app or change phones.",
      },
      {
        heading: "Filbert Pro",
        body: "Pro is a monthly or yearly subscription. The price is shown before you pay, and your store account is charged when you confirm. It renews for the same period unless you cancel at least 24 hours before that period ends.",
      },
      {
        heading: "Canceling and refunds",
        body: "Cancel with Manage subscription in Settings, or in your store account. Pro continues to the end of the period that you paid for. Removing the app or deleting your data does not cancel it. Refunds are handled by the store under its own rules.",
      },
      {
        heading: "When Pro ends",
        body: "Every artwork still opens with all its layers, and you can keep painting on it. Pro brushes and tools lock, and the free limits apply to new layers, new canvases and exports.",
      },
      {
        heading: "Studio Assist",
        body: "Pro includes {{pro.assistImagesPerPeriod}} images a month. Unused images don't carry over, and blocked or failed requests don't count. The images are made by an AI model: they can be inaccurate or resemble other work, so check them before you publish.",
      },
      {
        heading: "What is not allowed",
        body: "Send Studio Assist only images that you have the right to use. Don't use it for sexual, violent, hateful or unlawful content, or try to get around its checks or limits. If it gives you such an image, please report it.",
      },
      {
        heading: "Warranty and liability",
        body: "Filbert is provided as it is, and Studio Assist may be unavailable at times. As far as the law allows, we are not liable for lost work or indirect damage. Nothing here limits your rights as a consumer.",
      },
      {
        heading: "Contact",
        body: "Reach us through the support link on Filbert's store page.",
      },
    ],
  },
  privacy: {
    title: "Privacy policy",
    sections: [
      {
        heading: "On your device",
        body: "Filbert has no accounts, ads or analytics. Your artworks, time-lapses, brushes and settings are stored on your device. Filbert sends an artwork elsewhere only when you export it, back it up or use Studio Assist.",
      },
      {
        heading: "Your anonymous ID",
        body: "The app creates a random ID and sends it with each request to our server. It contains nothing about you or your phone. The server also sees your network address, and keeps it briefly to limit abuse.",
      },
      {
        heading: "Your subscription",
        body: "Apple or Google handles payment, so we never see your payment details. The app sends us the store's proof of purchase. We check it with the store and keep it with your anonymous ID, your plan and the date that it runs to.",
      },
      {
        heading: "Studio Assist",
        body: "Your prompt goes to our server, along with the canvas for Style or the line layer for Colorize. Models that we run make the image and check the request and result for restricted content. Your upload is deleted when the request ends, and the result after 24 hours. We keep each request's mode, prompt, outcome and time until you delete your data.",
      },
      {
        heading: "Reports",
        body: "When you report an image, a moderator sees your reason and your note, with the image and its prompt if the server still has them. An image with an open report is kept past its 24 hours, for 30 days at most. We keep the reason and note with your anonymous ID, which moderators don't see, until you delete your data.",
      },
      {
        heading: "Deleting your data",
        body: "Delete my data, in Settings, erases your requests, results, reports and proof of purchase from our server, and gives the app a new anonymous ID. You choose whether the artworks on your device stay. While you have Pro, the app sends the proof of purchase again under the new ID.",
      },
      {
        heading: "What remains afterward",
        body: "We keep one counter for each subscription: the number of Studio Assist images used this month, and when its months start. It is stored under a one-way code made from the store's subscription number, without your anonymous ID. Deleting your data or changing phones therefore doesn't reset your monthly images.",
      },
      {
        heading: "Contact",
        body: "For questions about your data, use the support link on Filbert's store page.",
      },
    ],
  },
} as const;
