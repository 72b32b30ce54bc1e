import {useState} from 'react';
import type {PostcardContent} from '../../domain/postcard';
import {GeneratedPostcard} from './GeneratedPostcard';
import {PostcardForm} from './PostcardForm';
import {useCityIndex} from './useCityIndex';

export function PostcardScreen() {
  const cityList = useCityIndex();
  const [content, setContent] = useState<PostcardContent | null>(null);
  return content ? (
    <GeneratedPostcard content={content} onEdit={() => setContent(null)} />
  ) : (
    <PostcardForm cityList={cityList} onGenerate={setContent} />
  );
}
