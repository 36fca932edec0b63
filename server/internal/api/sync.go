package api

import (
	"context"

	"adduce/server/internal/openapi"
	"adduce/server/internal/syncrecord"
)

// SyncMatter implements POST /matters/{id}/sync.
func (a *API) SyncMatter(
	ctx context.Context, request openapi.SyncMatterRequestObject,
) (openapi.SyncMatterResponseObject, error) {
	user := getSession(ctx).User
	results, err := a.Records.MergeVersions(ctx, request.ID, user, mapSlice(request.Body.Records, decodeVersion))
	if err != nil {
		return nil, err
	}
	matter, err := a.Matters.GetForMember(ctx, request.ID, user.Email)
	if err != nil {
		return nil, err
	}
	page, err := a.Records.GetPage(ctx, matter, request.Body.SinceRevision)
	if err != nil {
		return nil, err
	}
	return openapi.SyncMatter200JSONResponse{
		Results:  mapSlice(results, encodeResult),
		Records:  mapSlice(page.Records, encodeRecord),
		Revision: page.Revision,
		HasMore:  page.HasMore,
	}, nil
}

func decodeVersion(change openapi.RecordChange) syncrecord.Version {
	version := syncrecord.Version{ID: change.ID, Kind: change.Kind, UpdatedAtMs: change.UpdatedAt, Deleted: change.Deleted}
	if change.Payload != nil {
		version.Payload = []byte(*change.Payload)
	}
	return version
}

func encodeRecord(record syncrecord.Record) openapi.SyncRecord {
	encoded := openapi.SyncRecord{
		ID:          record.ID,
		Kind:        record.Kind,
		AuthorID:    record.AuthorID,
		AuthorEmail: record.AuthorEmail,
		UpdatedAt:   record.UpdatedAtMs,
		Deleted:     record.Deleted,
	}
	if !record.Deleted {
		encoded.Payload = new(string(record.Payload))
	}
	return encoded
}

func encodeResult(result syncrecord.Result) openapi.SyncResult {
	encoded := openapi.SyncResult{ID: result.ID, Status: openapi.SyncResultStatus(result.Status)}
	switch result.Status {
	case syncrecord.StatusAccepted:
		encoded.UpdatedAt = &result.Stored.UpdatedAtMs
	case syncrecord.StatusSuperseded:
		encoded.Record = new(encodeRecord(result.Stored))
	case syncrecord.StatusRefused:
		encoded.Code = new(openapi.SyncResultCode(result.RefusalCode))
	}
	return encoded
}

// mapSlice never returns nil, which JSON would encode as null.
func mapSlice[Input, Output any](inputs []Input, convert func(Input) Output) []Output {
	outputs := make([]Output, len(inputs))
	for index, input := range inputs {
		outputs[index] = convert(input)
	}
	return outputs
}
