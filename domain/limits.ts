/** Lengths in characters. firestore.rules mirrors those of the documents that the app writes itself. */
export const limits = {
  name: 60,
  email: 254,
  passwordMin: 8,
  passwordMax: 128,
  diaryBody: 20_000,
  message: 2000,
  preview: 80,
  postMin: 10,
  postMax: 500,
  medicineName: 80,
  medicineAmount: 40,
  medicineNotes: 1000,
  medicineTimes: 8,
  planStep: 500,
  planContacts: 6,
  issueTitle: 120,
  issueBody: 50_000,
  imageAlt: 200,
  /** Of base64, which leaves room under Firestore's 1 MiB a document. */
  imageData: 900_000,
  issueImages: 12,
  centerName: 120,
  address: 200
} as const;
