import Headphones from 'lucide-react-native/icons/headphones';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useAsyncAction } from '../../components';
import { useRecorderState } from '../../hooks/useRecorderState';
import { useServices } from '../../hooks/useServices';
import { ChipSection } from './ChipSection';

/** Null unless a recording is active and a second microphone is connected. */
export function MicrophoneSection() {
  const { recorder } = useServices();
  const inputs = useRecorderState((state) => state.inputs);
  const inputId = useRecorderState((state) => state.inputId);
  const [selectInput] = useAsyncAction((id: string) => recorder.selectInput(id));
  if (inputs.length < 2) return null;
  const options = inputs.map(({ id, name, isBuiltIn }) => ({
    value: id,
    label: isBuiltIn ? 'Phone' : name,
    icon: isBuiltIn ? Smartphone : Headphones,
  }));
  return <ChipSection label="Microphone" options={options} value={inputId ?? ''} onChange={selectInput} />;
}
