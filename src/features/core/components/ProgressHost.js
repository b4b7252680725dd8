import { useSelector } from 'react-redux';
import ProgressDialog from '../../../components/feedback/ProgressDialog';
import { selectProgressTitle } from '../progressSlice';

const ProgressHost = () => {
  const title = useSelector(selectProgressTitle);
  return title && <ProgressDialog title={title} />;
};

export default ProgressHost;
