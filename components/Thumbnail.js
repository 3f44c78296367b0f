import { Image } from 'expo-image';
import { useState } from 'react';
import IconTile from './IconTile';

/** A photo, or the `icon` tile when there is none or its file is missing. */
export default function Thumbnail({ uri, size, icon = 'basket', tone = 'teal' }) {
  const [failedUri, setFailedUri] = useState(null);
  if (!uri) return <IconTile icon={icon} tone={tone} size={size} />;
  if (uri === failedUri) return <IconTile icon="image-outline" tone="grey" size={size} />;
  return (
    <Image
      testID="photo"
      source={{ uri }}
      recyclingKey={uri}
      // A copy in the disk cache would outlive the photo's deletion.
      cachePolicy="memory"
      onError={() => setFailedUri(uri)}
      style={{ width: size, height: size, borderRadius: size * 0.32 }}
    />
  );
}
