/** Returns "257 kB" or "2.5 MB". */
export const formatFileSize = (sizeBytes) =>
  sizeBytes < 1e6
    ? `${Math.ceil(sizeBytes / 1e3)} kB`
    : `${(sizeBytes / 1e6).toFixed(1)} MB`;

export const formatTimeLeft = (remainingS) =>
  remainingS < 100
    ? `about ${remainingS} s left`
    : `about ${Math.round(remainingS / 60)} min left`;
