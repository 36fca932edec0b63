import {format} from 'date-fns/format';
import {useState} from 'react';
import {ErrorCode} from 'services/errorCodes';
import {AUTHENTICATION_SUCCESS} from '../../fakes/keychain';
import {getDeviceOptions} from '../deviceOptions';

const AUTHENTICATION_RESULTS = {
  Ask: '',
  Recognised: AUTHENTICATION_SUCCESS,
  Rejected: ErrorCode.AUTHENTICATION_REJECTED,
  'Locked out': ErrorCode.AUTHENTICATION_LOCKED_OUT,
  'Not enrolled': ErrorCode.BIOMETRY_NOT_ENROLLED,
};

export function DeviceControls({getPreview}) {
  const [options, setOptions] = useState(getDeviceOptions);

  function updateOptions(changes) {
    getPreview().setDeviceOptions(changes);
    setOptions(getDeviceOptions());
  }

  function setDate({target: {value}}) {
    updateOptions({
      clockOffset: value ? new Date(value).getTime() - Date.now() : 0,
    });
  }

  return (
    <>
      <label>
        Text at 130%
        <input
          type="checkbox"
          checked={options.fontScale > 1}
          onChange={event =>
            updateOptions({fontScale: event.target.checked ? 1.3 : 1})
          }
        />
      </label>
      <label>
        Offline
        <input
          type="checkbox"
          checked={options.isOffline}
          onChange={event => updateOptions({isOffline: event.target.checked})}
        />
      </label>
      <label>
        Battery {Math.round(options.batteryLevel * 100)}%
        <input
          type="range"
          max={1}
          step={0.01}
          value={options.batteryLevel}
          onChange={event =>
            updateOptions({batteryLevel: event.target.valueAsNumber})
          }
        />
      </label>
      <label>
        Date
        <input
          type="datetime-local"
          value={format(Date.now() + options.clockOffset, "yyyy-MM-dd'T'HH:mm")}
          onChange={setDate}
        />
      </label>
      <label>
        Biometrics
        <select
          value={options.authenticationResult ?? ''}
          onChange={event =>
            updateOptions({authenticationResult: event.target.value || null})
          }>
          {Object.entries(AUTHENTICATION_RESULTS).map(([name, result]) => (
            <option key={name} value={result}>
              {name}
            </option>
          ))}
        </select>
      </label>
    </>
  );
}
